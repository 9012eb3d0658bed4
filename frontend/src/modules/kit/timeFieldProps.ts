import type { FieldProps } from './Field'

export type TimeFieldProps = FieldProps & {
    /** `HH:mm`, or null for none. */
    value: string | null
    onChange: (time: string | null) => void
    /** Offers a button that empties the field. */
    clearable?: boolean
    disabled?: boolean
}
