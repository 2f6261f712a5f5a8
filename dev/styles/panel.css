.panel {
    position: fixed;
    top: 50%;
    left: calc(50% + 72px);
    width: 296px;
    max-height: 100%;
    overflow-y: auto;
    padding: 16px 0;
    transform: translateY(-50%);
    color: #ecedef;
    font-size: 13px;

    h1 {
        margin: 0;
        font-size: 22px;
        letter-spacing: -0.4px;
    }

    h2 {
        margin: 18px 0 8px;
        color: #a3a8b1;
        font-size: 11px;
        font-weight: 600;
        letter-spacing: 0.8px;
        text-transform: uppercase;
    }

    p {
        margin: 4px 0 0;
        overflow: hidden;
        color: #a3a8b1;
        text-overflow: ellipsis;
        white-space: nowrap;
    }

    button,
    label {
        min-height: 36px;
        padding: 0 12px;
        border: 0;
        background: #141518;
        color: inherit;
        font: inherit;
        font-weight: 500;
        cursor: pointer;
        outline-offset: -2px;

        &:hover {
            background: #1c1e22;
        }

        &:active {
            background: #272a30;
        }
    }

    small {
        color: #8b9099;
        font-size: 12px;
        font-weight: 400;
    }

    input {
        width: 34px;
        height: 20px;
        margin: 0;
        border-radius: 10px;
        appearance: none;
        background: radial-gradient(circle, #fff 7.5px, transparent 8px) left / 20px no-repeat #4a4e56;
        cursor: inherit;
        transition: background 150ms;

        &:checked {
            background-color: #4c8df6;
            background-position: right;
        }
    }
}

.panel-rows,
.panel-grid {
    display: grid;
    gap: 1px;
    overflow: hidden;
    border: 1px solid #30343b;
    border-radius: 10px;
    background: #272a30;
}

.panel-rows > * {
    display: flex;
    align-items: center;
    justify-content: space-between;
}

.panel-grid {
    grid-template-columns: 1fr 1fr;

    > :first-child {
        grid-column: span 2;
        color: #6ba2f8;
    }
}

.panel-log {
    height: 60px;
}
