/* react-native-web appends a div to the body for each modal, so those are layers of the screen too. */
.screen,
body > div:not(:empty) {
    position: fixed;
    inset: 0;
    overflow: clip;
}

.screen {
    display: flex;
    flex-direction: column;
}

.screen-overlay {
    z-index: 1;
}

.screen-overlay,
body > div {
    pointer-events: none;
}

.lock-screen,
:where(body > div > *) {
    pointer-events: auto;
}

@media (min-width: 760px) and (min-height: 500px) {
    body {
        background: radial-gradient(circle at 40% 30%, #2a2f39, #15171b 75%) fixed;
    }

    .screen,
    body > div:not(:empty) {
        inset: var(--screen-top) calc(50% - 30px) auto auto;
        width: 390px;
        height: 844px;
        border-radius: 44px;
        transform: scale(var(--screen-scale));
        transform-origin: top right;
    }

    .screen-overlay {
        box-shadow:
            0 0 0 9px #000,
            0 0 0 11px #4a4e56,
            0 30px 80px #0008;
    }

    /* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it from the window's edges. */
    [style*='safe-area-inset-top'] {
        padding-top: calc(var(--screen-top) + 47px) !important;
        padding-bottom: calc(var(--screen-top) + 24px) !important;
    }

    .status-bar {
        position: absolute;
        inset: 0 0 auto;
        display: flex;
        align-items: center;
        gap: 6px;
        height: 47px;
        padding: 5px 28px 0;
        font-size: 15px;
        font-weight: 600;

        time {
            margin-right: auto;
        }
    }

    .home-bar {
        position: absolute;
        inset: auto 128px 8px;
        height: 5px;
        border-radius: 3px;
        background: currentcolor;
        opacity: 0.8;
    }
}

.lock-screen {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 10px;
    overflow-y: auto;
    padding: 96px 14px 48px;
    background: linear-gradient(165deg, #16224d, #43307d 55%, #96456f);
    color: #fff;
    font-size: 15px;

    header {
        margin-bottom: 24px;
        font-size: 19px;
        font-weight: 500;
        text-align: center;
    }

    time {
        display: block;
        font-size: 84px;
        font-weight: 600;
        letter-spacing: -3px;
    }

    section {
        display: grid;
        gap: 3px;
        padding: 14px 16px;
        border-radius: 20px;
        background: #0006;
        overflow-wrap: anywhere;
    }

    small {
        color: #d5d1e8;
        font-size: 13px;
    }

    strong {
        font-weight: 600;
    }

    footer {
        display: flex;
        gap: 8px;
        margin-top: 8px;
    }

    button {
        min-width: 96px;
        min-height: 44px;
        padding: 0 24px;
        border: 0;
        border-radius: 22px;
        background: #ffffff26;
        color: inherit;
        font: inherit;
        font-weight: 600;
        cursor: pointer;
    }

    > button {
        margin: auto auto 0;
        background: #0006;
    }
}
