<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
        <meta name="theme-color" content="#F1F2F4" media="(prefers-color-scheme: light)">
        <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)">
        <title>Advocate Diary</title>
        <link rel="manifest" href="/manifest.webmanifest">
        <link rel="apple-touch-icon" href="/icon-192.png">
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                background: #f1f2f4;
            }
            #root {
                display: flex;
            }
            [data-plain]:enabled {
                cursor: pointer;
            }
            @media (hover: hover) {
                [data-plain]:enabled:hover {
                    background-image: linear-gradient(#8882, #8882);
                }
            }
            [data-plain]:enabled:active {
                background-image: linear-gradient(#8885, #8885);
            }
            @media (prefers-color-scheme: dark) {
                body {
                    color: #e1e1e1;
                    background: #121212;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Advocate Diary needs JavaScript. Turn it on for this site and reload.</noscript>
        <div id="root"></div>
    </body>
</html>
