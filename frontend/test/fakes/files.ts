import { phone } from '../phone'

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } }

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' }

export function contentOf(uri) {
    const content = phone.files.get(uri)
    if (!content) throw new Error(`There is no file at ${uri}`)
    return content
}

export class File {
    constructor(...parts) {
        this.uri = parts.map((part) => part.uri ?? part).join('/')
    }

    get exists() {
        return phone.files.has(this.uri)
    }

    get name() {
        return this.uri.split('/').at(-1)
    }

    get size() {
        return phone.files.get(this.uri)?.length ?? 0
    }

    create({ overwrite = false } = {}) {
        if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`)
        this.write('')
    }

    write(content) {
        phone.files.set(this.uri, Buffer.from(content))
    }

    async text() {
        return contentOf(this.uri).toString()
    }

    async bytes() {
        return new Uint8Array(contentOf(this.uri))
    }

    open(mode = FileMode.ReadWrite) {
        if (mode !== FileMode.ReadOnly && phone.readOnlyFiles.has(this.uri)) throw new Error(`${this.uri} is read-only`)
        const content = contentOf(this.uri)
        return { size: content.length, readBytes: (length) => new Uint8Array(content.subarray(0, length)), close() {} }
    }

    delete() {
        contentOf(this.uri)
        phone.files.delete(this.uri)
    }
}

export class Directory {
    constructor(parent, name) {
        this.uri = `${parent.uri}/${name}`
    }

    get contents() {
        return [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`))
    }

    get exists() {
        return this.contents.length > 0
    }

    list() {
        if (!this.exists) throw new Error(`There is no folder at ${this.uri}`)
        return this.contents.map((uri) => new File(uri))
    }

    delete() {
        for (const file of this.list()) file.delete()
    }
}
