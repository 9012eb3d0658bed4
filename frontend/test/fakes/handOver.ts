// Stands in for expo-print, expo-sharing and expo-document-picker, which all pass files to and from the user.
import { Platform } from 'react-native'
import { phone } from '../phone'
import { contentOf, File, Paths } from './files'

export const isAvailableAsync = async () => true
export const shareAsync = async (uri, options) => void phone.shared.push({ uri, content: contentOf(uri), ...options })

/** Android prints from a web view, which takes the system's text size unless it is given one. */
const print = (options) =>
    phone.printed.push({ textZoom: Platform.OS === 'android' ? phone.textSize : 100, ...options })

/** iOS reports a closed dialog as a failure. Android answers before its dialog shows. */
export async function printAsync(options) {
    if (!phone.dismissesSheets) print(options)
    else if (Platform.OS === 'ios')
        throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' })
}

export async function printToFileAsync(options) {
    const file = new File(Paths.cache, `print-${print(options)}.pdf`)
    file.write(options.html)
    return { uri: file.uri, numberOfPages: 1 }
}

export async function getDocumentAsync() {
    if (phone.picking) throw new Error('Different document picking in progress')
    phone.picking = true
    await new Promise(process.nextTick)
    phone.picking = false
    if (!phone.nextDocument) return { canceled: true, assets: null }
    const { name, content, readOnly } = phone.nextDocument
    const file = new File(Paths.cache, name)
    file.write(content)
    // The copy keeps the original's permissions.
    if (readOnly) phone.readOnlyFiles.add(file.uri)
    return { canceled: false, assets: [{ name, uri: file.uri, size: file.size }] }
}
