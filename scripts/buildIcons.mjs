// Derives the launcher, notification and launch screen images of both platforms from assets/logo.svg.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { PNG } from 'pngjs';
import { CHROMIUM_ARGS, findChromium } from '../dev/server/findChromium.mjs';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios/Awhile/Images.xcassets');

const VIEW_BOX_SIZE = 96;
const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_PT = 96;
const PNG_COLOR_TYPE_RGB = 2;

// Android 7 has no adaptive icons.
const LEGACY_ICON_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const XML_HEADER = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/logo.svg by scripts/buildIcons.mjs. -->`;

function getAttributes(page, selector) {
    return page.$eval(selector, element =>
        Object.fromEntries([...element.attributes].map(({ name, value }) => [name, value])),
    );
}

function createVectorDrawable({ ring, dot, sizeDp, scale }) {
    const diameter = dot.r * 2;
    const arc = `a${dot.r} ${dot.r} 0 1 0`;
    return `${XML_HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${VIEW_BOX_SIZE}"
    android:viewportHeight="${VIEW_BOX_SIZE}">
    <group
        android:pivotX="${VIEW_BOX_SIZE / 2}"
        android:pivotY="${VIEW_BOX_SIZE / 2}"
        android:scaleX="${scale}"
        android:scaleY="${scale}">
        <path
            android:pathData="${ring.d}"
            android:strokeColor="${ring.stroke}"
            android:strokeLineCap="${ring['stroke-linecap']}"
            android:strokeLineJoin="${ring['stroke-linejoin']}"
            android:strokeWidth="${ring['stroke-width']}" />
        <path
            android:fillColor="${dot.fill}"
            android:pathData="M${(dot.cx - dot.r).toFixed(1)} ${dot.cy}${arc} ${diameter} 0${arc} -${diameter} 0z" />
    </group>
</vector>
`;
}

function createColorDrawable(color) {
    return `${XML_HEADER}
<color xmlns:android="http://schemas.android.com/apk/res/android" android:color="${color}" />
`;
}

async function renderPng(page, sizePx) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    return page.screenshot({ omitBackground: true });
}

async function writeAndroidImages(page) {
    const background = await getAttributes(page, 'rect');
    const ring = await getAttributes(page, 'path');
    const dot = await getAttributes(page, 'circle');

    const drawables = {
        ic_launcher_background: createColorDrawable(background.fill),
        // This scale keeps the mark inside the 66 dp circle that no launcher mask clips.
        ic_launcher_foreground: createVectorDrawable({ ring, dot, sizeDp: 108, scale: 0.58 }),
        ic_notification: createVectorDrawable({
            ring: { ...ring, stroke: '#FFFFFF' },
            dot: { ...dot, fill: '#FFFFFF' },
            sizeDp: 24,
            scale: 1.3,
        }),
    };
    for (const [name, xml] of Object.entries(drawables)) {
        await writeFile(path.join(ANDROID_DIRECTORY, `drawable/${name}.xml`), xml);
    }
    for (const [density, sizePx] of Object.entries(LEGACY_ICON_SIZES_PX)) {
        const png = await renderPng(page, sizePx);
        await writeFile(path.join(ANDROID_DIRECTORY, `mipmap-${density}/ic_launcher.png`), png);
    }
}

async function writeIosImages(page) {
    for (const scale of [2, 3]) {
        const png = await renderPng(page, LAUNCH_LOGO_SIZE_PT * scale);
        await writeFile(path.join(IOS_DIRECTORY, `LaunchLogo.imageset/LaunchLogo@${scale}x.png`), png);
    }

    // iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
    await page.$eval('rect', element => element.removeAttribute('rx'));
    const icon = PNG.sync.read(await renderPng(page, IOS_ICON_SIZE_PX));
    const opaquePng = PNG.sync.write(icon, { colorType: PNG_COLOR_TYPE_RGB });
    await writeFile(path.join(IOS_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'), opaquePng);
}

async function openLogo(browser) {
    const svg = await readFile(path.join(ROOT_DIRECTORY, 'assets/logo.svg'), 'utf8');
    const page = await browser.newPage();
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    return page;
}

const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGS });
try {
    await writeAndroidImages(await openLogo(browser));
    await writeIosImages(await openLogo(browser));
} finally {
    await browser.close();
}
