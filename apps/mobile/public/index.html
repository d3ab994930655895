<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
        <meta
            name="theme-color"
            content="#0C1018"
            media="(prefers-color-scheme: dark)"
        />
        <meta name="theme-color" content="#F4F6FA" />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon-maskable.png" />
        <!-- The reset that react-native-web asks for: the app fills the window and scrolls by itself. -->
        <style id="expo-reset">
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
                flex: 1;
            }
        </style>
    </head>
    <body>
        <noscript>Tachomira needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
