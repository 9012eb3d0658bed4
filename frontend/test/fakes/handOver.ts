// Stands in for expo-print, expo-sharing and expo-document-picker, which all pass files to and from the user.
import { phone } from '../phone'
import { contentOf, File, Paths } from './files'

export const isAvailableAsync = async () => true
export const shareAsync = async (uri, options) => void phone.shared.push({ uri, content: contentOf(uri), ...options })
export const printAsync = async (options) => void phone.printed.push(options)

export async function printToFileAsync(options) {
    const file = new File(Paths.cache, `print-${phone.printed.push(options)}.pdf`)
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
