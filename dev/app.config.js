export default {
  name: 'Pathchitra',
  slug: 'pathchitra-dev',
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Expo Go has its own key.
  extra: { hasGoogleMapsKey: true },
};
