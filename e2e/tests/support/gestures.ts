const DRAG_STEP_COUNT = 8;
// A pan gesture measures its translation from the move that activates it, so that move is as short as a finger's.
const ACTIVATION_OFFSET_PX = 3;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags from the center of `locator` by an offset in pixels. */
export async function dragElement(locator, { offsetX = 0, offsetY = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y } = await getCenter(locator);
  await mouse.down();
  await mouse.move(x + Math.sign(offsetX) * ACTIVATION_OFFSET_PX, y);
  await mouse.move(x + offsetX, y + offsetY, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}
