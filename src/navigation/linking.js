/** Returns the deep-link config of the routes that have a path. */
function getPathConfig(routes) {
  return Object.fromEntries(
    Object.entries(routes)
      .filter(([, route]) => 'path' in route || 'screens' in route)
      .map(([name, { component, options, icon, screens, ...pathConfig }]) => [
        name,
        screens ? { screens: getPathConfig(screens) } : pathConfig,
      ]),
  );
}

/** A link opens above the stack's first screen, so that Back works after a cold start. */
export function createLinking(routes, links) {
  const screens = getPathConfig(routes);
  const [initialRouteName] = Object.keys(screens);
  return {
    prefixes: ['gable://'],
    getInitialURL: links.getInitialUrl,
    config: { initialRouteName, screens },
  };
}
