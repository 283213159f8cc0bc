import type { ReactElement } from 'react';
import { Appearance, TextInput } from 'react-native';
import { App } from '../src/App';
import { API_URL } from './apiUrl';
import { createPreviewServices } from './services/createPreviewServices';
import { fakePushService } from './services/FakePushService';

declare global {
  interface Window {
    fakePushService: typeof fakePushService;
  }
}

export async function renderApp(): Promise<ReactElement> {
  // BottomSheetTextInput calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });

  // react-native-web lacks this too. The preview has no system UI to restyle.
  Object.assign(Appearance, { setColorScheme() {} });

  window.fakePushService = fakePushService;

  return (
    <div id="phone">
      <App services={await createPreviewServices()} apiUrl={API_URL} />
    </div>
  );
}
