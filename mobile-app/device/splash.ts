import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash up while the fonts and the stored sign-in load. Call it before any render. */
export function holdSplash(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplash(): void {
  SplashScreen.hide();
}
