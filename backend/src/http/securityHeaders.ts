const CONTENT_POLICY = [
    "default-src 'self'",
    "script-src 'self'",
    // React Native for Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
].join('; ')

/** Nothing here forces HTTPS unless the public address has it, so an office network works over plain HTTP. */
export function securityHeaders(publicUrl: string | undefined): Record<string, string> {
    return {
        'content-security-policy': CONTENT_POLICY,
        'cross-origin-resource-policy': 'same-origin',
        'referrer-policy': 'no-referrer',
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'DENY',
        'cache-control': 'no-store',
        ...(publicUrl?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
    }
}
