import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { nativeServices } from './src/services/native/nativeServices';
import { resolveApiUrl } from './src/services/native/resolveApiUrl';

const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);

function Root() {
  return <App services={nativeServices} apiUrl={apiUrl} />;
}

registerRootComponent(Root);
