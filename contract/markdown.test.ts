import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { renderMarkdown } from './markdown'

const inline = (source: string) => renderMarkdown(source).replace(/^<p>|<\/p>\n$/g, '')

describe('Markdown in articles', () => {
  it('shows raw HTML as text', () => {
    expect(inline('<script>alert(1)</script>')).toBe('&lt;script&gt;alert(1)&lt;/script&gt;')
    expect(inline('a <kbd><img src=x onerror=1>')).toBe('a &lt;kbd&gt;&lt;img src=x onerror=1&gt;')
  })

  it('links to https and tel addresses', () => {
    expect(inline('[세관](https://customs.example)')).toBe(
      '<a href="https://customs.example">세관</a>',
    )
    expect(inline('[119](tel:119)')).toBe('<a href="tel:119">119</a>')
  })

  it.each([
    'javascript:alert(1)',
    'JaVaScRiPt:1',
    'data:text/html,x',
    'http://a.example',
    '//a',
    '/my',
  ])('keeps only the words of a link to %s', (address) => {
    expect(inline(`[words](${address})`)).toBe('words')
  })

  it('loads no image, and keeps its description', () => {
    expect(inline('![a map](https://maps.example/a.png)')).toBe('a map')
  })

  it('reads Korean ranges and bold before a particle as they were meant', () => {
    expect(inline('5~9월, 10~12월')).toBe('5~9월, 10~12월')
    expect(inline('**파출소(交番)**에')).toBe('<strong>파출소(交番)</strong>에')
    expect(inline('~~옛 번호~~')).toBe('<del>옛 번호</del>')
  })

  it('leaves the top heading to the page', () => {
    expect(renderMarkdown('# 환전')).toBe('<h2>환전</h2>\n')
  })

  it('makes only harmless tags out of any mix of Markdown and HTML', () => {
    const piece = fc.constantFrom(
      ...['<script>', '</script>', '<pre>', '<img src=x onerror=1>', '<', '>', '"', '&', '\\'],
      ...['[', ']', '![', '](', ')', '**', '`', '```', '|', '\n', '\n\n', '- ', '# ', ' ', '가'],
      ...['javascript:1', 'https://a.example/', 'tel:1', '[x]: ', '[x]', '<!--'],
    )
    const harmless =
      /^<(\/?(p|h[2-6]|ul|ol|li|strong|em|del|code|pre|br|hr|blockquote|table|thead|tbody|tr|th|td)|\/a|code class="[^"<>]*"|a href="(https:|tel:)[^"<>]*"( title="[^"<>]*")?)>$/
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
        const tags = renderMarkdown(pieces.join('')).match(/<[^>]*>?/g) ?? []
        expect(tags.filter((tag) => !harmless.test(tag))).toEqual([])
      }),
      { seed: 5, numRuns: 2000 },
    )
  })
})
