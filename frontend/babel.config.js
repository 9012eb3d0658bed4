module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    // Metro loads `import()` by itself, and Jest needs it as `require`.
    plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
})
