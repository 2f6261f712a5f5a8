import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { IOS_SOURCE_DIRECTORY, KOTLIN_DIRECTORY, listFiles, readText } from './files.mjs';

// The parser recovers from an omitted token by inserting an empty node.
function findSyntaxErrors(node) {
    return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(findSyntaxErrors);
}

function checkFiles(language, filePaths) {
    return filePaths.flatMap(filePath =>
        findSyntaxErrors(parse(language, readText(filePath)).root()).map(
            node => `${filePath}:${node.range().start.line + 1}: syntax error`,
        ),
    );
}

export function checkSyntax() {
    registerDynamicLanguage({ kotlin, swift });
    return [
        ...checkFiles('kotlin', listFiles(KOTLIN_DIRECTORY, /\.kt$/)),
        ...checkFiles('swift', listFiles(IOS_SOURCE_DIRECTORY, /\.swift$/)),
    ];
}
