import fc from 'fast-check';
import { foldText } from '../../src/utils/foldText';
import { getRunParameters } from '../../test/runParameters';

describe('foldText', () => {
    it.each([
        ['TEA', 'tea'],
        ['Älpine Café', 'alpine cafe'],
        ['cafe\u0301', 'cafe'],
        ['İstanbul ılık', 'istanbul ilik'],
        ['STRAẞE Straße', 'strasse strasse'],
        ['Łódź Ørsted Œuf Đà', 'lodz orsted oeuf da'],
        ['ΟΔΌΣ οδός', 'οδοσ οδοσ'],
        ['שָׁלוֹם', 'שלום'],
        ['كِتَاب', 'كتاب'],
        ['ﬁne Ｔｅａ', 'fine tea'],
        ['‘don’t’', "'don't'"],
        ['“a” „b“ «c»', '"a" "b" "c"'],
        ['1–2 e‑mail', '1-2 e-mail'],
        ['tea\u00adpot\u200b', 'teapot'],
        ['a\u00a0b…', 'a b...'],
    ])('folds %j to %j', (text, expected) => {
        expect(foldText(text)).toBe(expected);
    });

    it.each(['किताब', 'น้อง', '茶 🍵'])('leaves %j unchanged', text => {
        expect(foldText(text)).toBe(text);
    });

    it('gives a text the total length of its folded code points', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'grapheme' }), text => {
                expect(foldText(text)).toHaveLength([...text].map(foldText).join('').length);
            }),
            getRunParameters(100),
        );
    });
});
