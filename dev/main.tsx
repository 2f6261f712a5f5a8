// Must run before any module that reads `Dimensions`.
import './screenLayout';

import { createRoot } from 'react-dom/client';
import { Preview } from './components/Preview';
import { createPreviewApi } from './previewApi';
import { saveClockState } from './previewClock';
import { createPreviewState } from './previewState';

const state = createPreviewState();
const api = createPreviewApi(state);

addEventListener('pagehide', () => {
    api.setForeground(false);
    saveClockState(state.store.getState().device.clock);
});

await state.store.getState().services.loadPromise;
if (new URLSearchParams(location.search).has('sample')) {
    // Without the parameter, a reload keeps the changes made since.
    history.replaceState(null, '', location.pathname);
    await api.loadSampleData();
}

createRoot(document.getElementById('root') as HTMLElement).render(<Preview store={state.store} api={api} />);
window.preview = api;
