import { type Href, router, useNavigation } from 'expo-router'

/** Goes back in this screen's stack, or to `fallback` when a link opened the screen directly. */
export function useBack(fallback: Href): () => void {
    const navigation = useNavigation()
    return () => (navigation.getState()?.index ? navigation.goBack() : router.replace(fallback))
}
