import { useNavigation } from '@react-navigation/native';

export function useOpenDocument() {
  const navigation = useNavigation();
  return ({ id, name, mimeType }) => navigation.navigate('DocumentViewer', { id, name, mimeType });
}
