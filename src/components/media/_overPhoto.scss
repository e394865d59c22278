// Readable on any picture, and so the same in both themes.
@mixin shade {
  background: rgb(0 0 0 / 62%);
  color: #fff;
}

@mixin label {
  @include shade;
  position: absolute;
  padding: 2px 9px;
  border-radius: var(--radius-pill);
  font-size: var(--text-caption);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  pointer-events: none;
  white-space: nowrap;
}
