import { PNG } from 'pngjs';

export type Color = [red: number, green: number, blue: number];

const BYTES_PER_PIXEL = 4;
/** Allows for the rounding of color conversions. */
const MAX_GRAY_CHANNEL_DIFFERENCE = 8;

export function countColoredPixels(screenshot: Buffer): number {
    return readPixels(screenshot).filter(color => Math.max(...color) - Math.min(...color) > MAX_GRAY_CHANNEL_DIFFERENCE)
        .length;
}

export function countPixelsOfColor(screenshot: Buffer, color: Color): number {
    return readPixels(screenshot).filter(pixel => pixel.every((value, index) => value === color[index])).length;
}

export function readPixels(screenshot: Buffer): Color[] {
    const { data, width, height } = PNG.sync.read(screenshot);
    return Array.from({ length: width * height }, (_, index) => {
        const offset = index * BYTES_PER_PIXEL;
        return [data.readUInt8(offset), data.readUInt8(offset + 1), data.readUInt8(offset + 2)];
    });
}
