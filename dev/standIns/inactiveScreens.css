/*
 * In a browser, the navigators hide an inactive screen with `display: none`. Its rows then measure
 * 0 px, and FlashList mounts all of them. This keeps the screen's layout, as a phone does.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
