/** `page.ts`, bundled for the browser by the build. */
declare const DISPLAY_SCRIPT: string;

export const DISPLAY_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>LED Scoreboard display</title>
<link rel="icon" href="data:,">
<style>
html, body { height: 100%; margin: 0; overflow: hidden; background: #000; cursor: none; }
canvas { display: block; width: 100%; height: 100%; object-fit: contain; image-rendering: pixelated; }
</style>
<canvas role="img" aria-label="The board’s picture"></canvas>
<script>${DISPLAY_SCRIPT}</script>
</html>
`;
