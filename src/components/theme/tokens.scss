:root {
  --color-ground: #f3f5f7;
  --color-surface: #fff;
  --color-raised: #fff;
  --color-fill: #eef1f4;
  --color-line: #e4e8ec;
  --color-line-strong: #8793a0;
  --color-pressed: rgb(20 32 43 / 7%);
  --color-text: #14202b;
  --color-muted: #5b6875;
  --color-accent: #0b7a75;
  --color-accent-soft: #e9f6f4;
  --color-on-accent: #fff;
  --color-danger: #c8321e;
  --color-danger-soft: #fef1ee;
  --color-on-danger: #fff;
  --color-warning: #7d5200;
  --color-warning-soft: #fff4da;
  --color-banner: #0b625f;
  --gradient-banner: linear-gradient(135deg, #0b7a75, #0e5873);
  --color-on-banner: #fff;
  --shadow-float: 0 4px 16px rgb(20 32 43 / 22%);

  --text-caption: 0.75rem;
  --text-detail: 0.8125rem;
  --text-secondary: 0.875rem;
  --text-label: 0.9375rem;
  --text-body: 1rem;
  --text-title: 1.0625rem;
  --text-heading: 1.3125rem;

  --gutter: 16px;
  --target: 44px;
  --column: 640px;
  --radius-card: 16px;
  --radius-control: 12px;
  --radius-pill: 999px;
  --hairline: 1px solid var(--color-line);
  --font:
    -apple-system, BlinkMacSystemFont, 'Apple SD Gothic Neo', Roboto, 'Noto Sans KR',
    'Noto Sans CJK KR', 'Malgun Gothic', system-ui, sans-serif;

  @media (prefers-color-scheme: dark) {
    --color-ground: #0e151b;
    --color-surface: #182129;
    --color-raised: #222d37;
    --color-fill: #25303a;
    --color-line: #2a3641;
    --color-line-strong: #6b7987;
    --color-pressed: rgb(255 255 255 / 9%);
    --color-text: #eaf0f4;
    --color-muted: #9daab6;
    --color-accent: #4cc7bd;
    --color-accent-soft: #143534;
    --color-on-accent: #06211f;
    --color-danger: #ff8873;
    --color-danger-soft: #38201d;
    --color-on-danger: #2b0a04;
    --color-warning: #f2c464;
    --color-warning-soft: #362c14;
    --gradient-banner: linear-gradient(135deg, #0c625e, #0f465c);
    --shadow-float: 0 4px 16px rgb(0 0 0 / 50%);
  }
}
