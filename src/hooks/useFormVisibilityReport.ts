import { useEffect } from 'react';
import { useServices } from './useServices';

/** Stops counting the page behind the calling form for as long as the form is mounted. */
export function useFormVisibilityReport(): void {
    const { runtime } = useServices();

    useEffect(() => {
        runtime.dispatch({ type: 'formVisibilityChanged', isFormOpen: true });
        return () => runtime.dispatch({ type: 'formVisibilityChanged', isFormOpen: false });
    }, [runtime]);
}
