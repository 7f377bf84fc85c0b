/** Where each item of a list lies, given their heights, as `getItemLayout` wants it. */
export function layoutsOf(heights) {
  let bottom = 0;
  return heights.map((length, index) => {
    bottom += length;
    return { index, length, offset: bottom - length };
  });
}
