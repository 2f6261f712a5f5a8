// Records renders through the hook that React DevTools uses. A test must import this file before the renderer.

/** React's work tags of function, class, forwardRef and simple memo components. */
const COMPONENT_TAGS = [0, 1, 11, 15];
const PERFORMED_WORK_FLAG = 1;

let renderedNames = [];

function getComponentName({ type }) {
    return type.displayName || type.name || type.render?.name || 'Anonymous';
}

function recordFiber(fiber) {
    if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK_FLAG) {
        renderedNames.push(getComponentName(fiber));
    }
    // A skipped subtree is shared with the previous tree, and keeps the flags of an earlier commit.
    if (fiber.child !== fiber.alternate?.child) {
        for (let child = fiber.child; child; child = child.sibling) {
            recordFiber(child);
        }
    }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (rendererId, root) => recordFiber(root.current),
};

/** One name for each render during `performAction`, those of library components included. */
export async function listRenderedComponents(performAction) {
    renderedNames = [];
    await performAction();
    return [...renderedNames];
}
