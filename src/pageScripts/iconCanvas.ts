import { nativeDocument } from './dom/nativeMembers';
import { DOMException, Math } from './globals';

/** A square whose corners are as round as an avatar's covers this fraction. An icon that covers less gets a margin. */
const MIN_FULL_SIZE_COVERAGE = 0.93;
const INSET_SCALE = 0.6875;
/** An icon with a higher mean luma, out of 255, would not be legible on white. */
const MAX_LUMA_ON_WHITE = 205;

/** Draws `image` on a background that contrasts with it, so that it is legible in both of the app's themes. */
export function drawOpaqueIcon(image: HTMLImageElement, sizePx: number): HTMLCanvasElement {
    const canvas = nativeDocument.createElement('canvas');
    canvas.width = canvas.height = sizePx;
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.imageSmoothingQuality = 'high';
    drawCenteredImage(context, image, 1);
    const { coverage, meanLuma } = measurePixels(context.getImageData(0, 0, sizePx, sizePx).data);
    if (coverage === 0) {
        throw new DOMException('image has no visible pixel');
    }
    context.fillStyle = meanLuma > MAX_LUMA_ON_WHITE ? '#222' : '#fff';
    context.fillRect(0, 0, sizePx, sizePx);
    drawCenteredImage(context, image, coverage < MIN_FULL_SIZE_COVERAGE ? INSET_SCALE : 1);
    return canvas;
}

function drawCenteredImage(context: CanvasRenderingContext2D, image: HTMLImageElement, scale: number): void {
    const sizePx = context.canvas.width;
    // An SVG image may have no dimensions.
    const aspectRatio = image.width / image.height || 1;
    const width = sizePx * scale * Math.min(aspectRatio, 1);
    const height = width / aspectRatio;
    context.drawImage(image, (sizePx - width) / 2, (sizePx - height) / 2, width, height);
}

function measurePixels(rgbaBytes: Uint8ClampedArray): { coverage: number; meanLuma: number } {
    let alphaSum = 0;
    let lumaSum = 0;
    for (let index = 0; index < rgbaBytes.length; index += 4) {
        const [red = 0, green = 0, blue = 0, alpha = 0] = rgbaBytes.subarray(index, index + 4);
        alphaSum += alpha;
        lumaSum += (0.3 * red + 0.59 * green + 0.11 * blue) * alpha;
    }
    const pixelCount = rgbaBytes.length / 4;
    return { coverage: alphaSum / 255 / pixelCount, meanLuma: lumaSum / alphaSum };
}
