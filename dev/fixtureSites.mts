export const FIXTURE_SITES = [
    { host: 'fieldnotes.example', description: 'An article', fileName: 'article.html' },
    { host: 'feed.example', description: 'An endless feed', fileName: 'feed.html' },
    { host: 'clips.example', description: 'Short videos', fileName: 'clips.html' },
    { host: 'video.example', description: 'A video with sound', fileName: 'video.html' },
    { host: 'docs.example', description: 'Documentation', fileName: 'docs.html' },
    { host: 'example.com', description: 'Links and a text field', fileName: 'plain.html' },
    { host: 'example.org', description: 'A second plain site', fileName: 'plain.html' },
];
