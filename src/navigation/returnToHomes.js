/** Leaves a pushed screen for the Homes tab. `params` are `{view, selectedIds}`. */
export function returnToHomes(navigation, params) {
  navigation.popTo('Tabs', { screen: 'Homes', params });
}
