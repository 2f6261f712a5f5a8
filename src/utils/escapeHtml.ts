const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Makes `text` safe as element content and as a quoted attribute value. */
export function escapeHtml(text: string): string {
    return text.replace(/[&<>"']/g, character => ENTITIES[character] ?? character);
}
