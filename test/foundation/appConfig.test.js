import createConfig from '../../app.config';

afterEach(() => delete process.env.API_URL);

test('refuses an API address that is not https', () => {
  process.env.API_URL = 'http://api.example.com';

  expect(() => createConfig({ config: {} })).toThrow('API_URL must be an https URL');
});

test('passes the API address to the app without a trailing slash', () => {
  process.env.API_URL = 'https://api.example.com/';

  expect(createConfig({ config: {} }).extra.apiUrl).toBe('https://api.example.com');
});
