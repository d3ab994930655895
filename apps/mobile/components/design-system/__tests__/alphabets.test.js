import { withSystemFont } from '../alphabets';

const partsOf = (text, type) =>
    withSystemFont(text, type)
        .filter(Boolean)
        .map((part) => part.props ?? part);

test('only Greek and Cyrillic words leave the typeface, and they keep its weight', () => {
    expect(partsOf('Remove Παππάς?', 'font-title')).toEqual([
        'Remove ',
        {
            children: 'Παππάς',
            className: 'font-system font-semibold',
            lang: 'el',
        },
        '?',
    ]);
    expect(partsOf(['Йордан', ' · ', 4], 'font-body')).toEqual([
        { children: 'Йордан', className: 'font-system font-normal' },
        ' · ',
        4,
    ]);
    expect(withSystemFont('Łukasz Żółć', 'font-strong')).toBe('Łukasz Żółć');
});
