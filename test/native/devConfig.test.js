jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

test('the dev app on a phone uses the host that it was loaded from', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:4000';
  process.env.EXPO_PUBLIC_CONTROL_URL = 'http://localhost:4001';

  expect(require('../../dev/app/config.js').devConfig).toMatchObject({
    apiUrl: 'http://192.0.2.7:4000',
    controlUrl: 'http://192.0.2.7:4001',
  });
});
