import 'react-native-gesture-handler/jestSetup'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'
import { Linking } from 'react-native'
import * as linking from './fakes/linking'
import { resetPhone } from './phone'

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./fakes/asyncStorage'))
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./fakes/modal'))
jest.mock('react-native/Libraries/Share/Share', () => jest.requireActual('./fakes/shareSheet'))
// Only the drag list uses it, which is faked. The router's test helpers would load all of it.
jest.mock('react-native-reanimated', () => ({}))
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./fakes/timePicker'))
jest.mock('react-native-reorderable-list', () => jest.requireActual('./fakes/dragList'))
jest.mock('expo-background-task', () => jest.requireActual('./fakes/backgroundTask'))
jest.mock('expo-task-manager', () => jest.requireActual('./fakes/backgroundTask'))
jest.mock('expo-crypto', () => jest.requireActual('./fakes/crypto'))
jest.mock('expo-file-system', () => jest.requireActual('./fakes/files'))
jest.mock('expo-print', () => jest.requireActual('./fakes/handOver'))
jest.mock('expo-sharing', () => jest.requireActual('./fakes/handOver'))
jest.mock('expo-document-picker', () => jest.requireActual('./fakes/handOver'))
jest.mock('expo-network', () => jest.requireActual('./fakes/network'))
jest.mock('expo-notifications', () => jest.requireActual('./fakes/notifications'))
jest.mock('expo-secure-store', () => jest.requireActual('./fakes/secureStore'))
Object.assign(Linking, linking)

configure({ asyncUtilTimeout: 30_000 })

beforeEach(async () => {
    resetPhone()
    await AsyncStorage.clear()
})
