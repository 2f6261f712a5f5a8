/** Runs in the page. Lists text that crosses a side edge, unnamed or small controls, and a wrapped compact timer. */
export function listLayoutFaults() {
    const MIN_TARGET_SIZE = 44;
    const isVisible = element => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    const findElements = selector => [...document.querySelectorAll(selector)].filter(isVisible);
    const getName = element => element.getAttribute('aria-label') || element.textContent;

    const overflowingTexts = findElements('[dir="auto"]').filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > innerWidth;
    });
    const controls = findElements('input, [role="button"], [role="switch"], [role="radio"], [role="checkbox"]');
    const smallControls = controls.filter(
        control => Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE,
    );
    const wrappedTimers = findElements('[aria-label^="Timer, "][aria-expanded="false"]').filter(
        timer => timer.offsetHeight > MIN_TARGET_SIZE,
    );
    return [
        ...wrappedTimers.map(timer => `Compact timer is ${timer.offsetHeight} pt high`),
        ...overflowingTexts.map(element => `Crosses the screen edge: ${getName(element)}`),
        ...smallControls.map(control => `Smaller than ${MIN_TARGET_SIZE} pt: ${getName(control)}`),
        ...controls.filter(control => !getName(control)).map(control => `Unnamed: ${control.outerHTML}`),
    ];
}
