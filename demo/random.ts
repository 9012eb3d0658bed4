/** Numbers that a seed decides. */
export class Random {
    private state: number

    constructor(seed: number) {
        this.state = seed
    }

    /** A whole number from 0 up to `bound`, by a linear congruential step. */
    below(bound: number): number {
        this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0
        return Math.floor((this.state / 2 ** 32) * bound)
    }

    one<T>(choices: readonly T[]): T {
        return choices[this.below(choices.length)] as T
    }
}
