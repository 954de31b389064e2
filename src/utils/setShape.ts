/** Changes an SVG shape without a render. The library reads props on a phone, and `style` in a browser. */
export function setShape<Props extends object>(
  shape: { setNativeProps(props: Props): void } | null,
  props: NoInfer<Props>,
): void {
  shape?.setNativeProps({ ...props, style: props });
}
