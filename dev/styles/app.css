@font-face {
    font-family: Inter;
    font-weight: 400;
    src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
    font-family: Inter;
    font-weight: 500;
    src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
    font-family: Inter;
    font-weight: 600;
    src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
    font-family: Inter;
    font-weight: 700;
    src: url('../../assets/fonts/Inter-Bold.ttf');
}

body {
    margin: 0;
    overflow: hidden;
    font-family: Inter, sans-serif;
    -webkit-font-smoothing: antialiased;
}

* {
    box-sizing: border-box;
    scrollbar-width: none;
}

input:not([type='checkbox']),
textarea {
    outline: none;
}

.page-canvas,
.page-unavailable {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    background: #fff;
}

.page-canvas {
    outline: none;
    object-fit: cover;
    object-position: top left;
    touch-action: none;
}

.page-unavailable {
    display: grid;
    place-content: center;
    gap: 8px;
    padding: 32px;
    color: #62676f;
    font-size: 15px;
    line-height: 1.45;
    text-align: center;

    strong {
        color: #111316;
        font-size: 17px;
        font-weight: 600;
    }
}
