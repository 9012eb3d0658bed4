import 'expo-router/entry'
// Today's routes come with the first bundle. As chunks, each would be asked for only once the one above it had drawn.
import './app/_layout'
import './app/(tabs)/_layout'
import './app/(tabs)/(cases,day,month,settings)/_layout'
import './app/(tabs)/(day)/index'
