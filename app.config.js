module.exports = ({ config }) => {
  // A development build loads its JavaScript, and its API address, from `npm run dev`.
  if (process.env.APP_VARIANT === 'development') return config;

  const apiUrl = process.env.API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https URL, received ${JSON.stringify(apiUrl)}`);
  }
  return { ...config, extra: { ...config.extra, apiUrl: apiUrl.replace(/\/+$/, '') } };
};
