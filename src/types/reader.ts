/** The main content of a page. Untrusted, `html` included: the page can forge it. Unknown text fields are empty. */
export interface Article {
    title: string;
    siteName: string;
    byline: string;
    /** A BCP 47 tag. */
    language: string;
    direction: 'ltr' | 'rtl';
    html: string;
    wordCount: number;
}

/** The answer of the article script. `article` is null if the page has none or it is too long. */
export interface ArticleMessage {
    type: 'article';
    article: Article | null;
}

/** The theme's color roles that the reader document uses. */
type ReaderColors = Record<'background' | 'surfaceVariant' | 'border' | 'text' | 'textSecondary' | 'accent', string>;

export interface ReaderAppearance {
    colors: ReaderColors;
    /** The body text size in CSS pixels. */
    textSize: number;
    isGrayscale: boolean;
}

/** A tab's reader view. `url` is that of its page, without a fragment. */
export type ReaderState = { url: string } & (
    | { status: 'loading'; requestedAt: number }
    | { status: 'timedOut' | 'noArticle' }
    | { status: 'ready'; article: Article }
);

export interface ReaderViewProps {
    /** From `createReaderDocument`. A change keeps the scroll position as a fraction of the document's height. */
    html: string;
    /** The `url` that `html` was created with. */
    url: string;
    /** A tapped link of any scheme that leads out of the document. The view itself never follows one. */
    onOpenLink(url: string): void;
}
