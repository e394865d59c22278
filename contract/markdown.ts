import { Marked, type Token, type TokenizerExtension } from 'marked'

const ALLOWED_LINK = /^(https:\/\/|tel:)/i
const BOLD = /^\*\*(?![\s*])([^*\n]*[^\s*\\])\*\*/

/** CommonMark will not end bold between punctuation and a letter, as in `**파출소(交番)**에`. */
const boldBeforeParticle: TokenizerExtension = {
  name: 'boldBeforeParticle',
  level: 'inline',
  tokenizer(source) {
    const [raw, text] = BOLD.exec(source) ?? []
    if (!raw || !text) return undefined
    return { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) }
  },
}

// An override that returns `false` defers to marked; `undefined` means "this is plain text".
const marked = new Marked({
  breaks: true,
  extensions: [boldBeforeParticle],
  tokenizer: {
    html: () => undefined,
    tag: () => undefined,
    // Korean writes ranges with one tilde: 5~9월, 10~12월.
    del: (source) => (source.startsWith('~~') ? false : undefined),
  },
  renderer: {
    link({ href, tokens }) {
      return ALLOWED_LINK.test(href) ? false : this.parser.parseInline(tokens)
    },
    image({ tokens }) {
      return this.parser.parseInline(tokens)
    },
    // The page's own title is its only h1.
    heading({ depth, tokens }) {
      return depth === 1 ? `<h2>${this.parser.parseInline(tokens)}</h2>\n` : false
    },
    checkbox: ({ checked }) => (checked ? '☑ ' : '☐ '),
  },
})

/** Markdown as safe HTML: raw HTML stays text, links are https or tel, and nothing is loaded. */
export function renderMarkdown(source: string): string {
  return marked.parse(source, { async: false })
}

/** The words of the first paragraph, for a link's preview. */
export function markdownSummary(source: string): string {
  const paragraph = marked.lexer(source).find(({ type }) => type === 'paragraph')
  return paragraph ? wordsOf(paragraph) : ''
}

function wordsOf(token: Token): string {
  if ('tokens' in token && token.tokens) return token.tokens.map(wordsOf).join('')
  return 'text' in token ? String(token.text) : ' '
}
