// npm runs `prepare` after every install in a checkout, and before it packs one for `npm pack` or a git URL.
// Only packing needs the build, and only then does npm set this variable.
if (process.env.npm_package_resolved) {
    // The build may start an install of its own, which must not build again.
    delete process.env.npm_package_resolved
    process.argv.push('build', '--release')
    await import('./run.mjs')
}
