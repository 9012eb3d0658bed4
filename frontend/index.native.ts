// The system runs the background task without drawing a screen, so it is defined here and not in a layout.
import './src/modules/reminders/backgroundSync'
import 'expo-router/entry'
