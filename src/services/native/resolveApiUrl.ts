const DEBUG_API_URL = 'http://localhost:4000';

export function resolveApiUrl(
  configuredUrl: string | undefined,
  isDebugBuild: boolean,
): string {
  if (isDebugBuild) {
    return configuredUrl || DEBUG_API_URL;
  }

  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got ${configuredUrl}`,
    );
  }

  return configuredUrl;
}
