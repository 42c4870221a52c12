declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_WEB_URL?: string;
    EXPO_PUBLIC_APP_STORE_URL?: string;
    EXPO_PUBLIC_PLAY_STORE_URL?: string;
  }
}
