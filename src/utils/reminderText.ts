/** The reminder's wording, shared by the banner and the notification. */
export function getReminderText(sessionMinutes: number): { title: string; body: string } {
    return {
        title: sessionMinutes === 1 ? 'That’s your minute' : `That’s your ${sessionMinutes} minutes`,
        body: 'A good moment to stop.',
    };
}
