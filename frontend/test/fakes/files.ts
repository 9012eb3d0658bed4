import { phone } from '../phone'

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } }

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

    open() {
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

    delete() {
        if (!this.exists) throw new Error(`There is no folder at ${this.uri}`)
        for (const uri of this.contents) phone.files.delete(uri)
    }
}
