import { useNavigation } from '@react-navigation/native'

/** Returns a function that shows the Search screen from any tab or page. */
export function useOpenSearch() {
  const navigation = useNavigation()
  return () => navigation.navigate('SearchTab', { screen: 'Search', pop: true })
}
