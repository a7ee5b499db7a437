import type { SkRuntimeEffect } from '@shopify/react-native-skia';
import type { Craft } from '../../pattern/crafts';
import { craftOf } from '../../pattern/material';
import type { Pattern } from '../../pattern/pattern';
import type { Graphics } from '../graphics';

type CellShape = Craft['dot'] | 'pixels' | 'crosses';

/** Bodies of `float3 shadeCell(float2 p, float3 color)`, where `p` runs from -0.5 to 0.5 across the cell. */
const SHAPE_SOURCES: Record<CellShape, string> = {
  pixels: 'return color;',
  plain: 'return mix(getGapColor(color), color, getCoverage(length(p), 0.48));',
  bead: `
    float r = length(p);
    float slope = (r - 0.33) * -(p.x + p.y) / max(r, 0.01);
    float3 body = color + 0.42 * slope * (1.0 - 0.6 * labelOpacity);
    float hole = getCoverage(r, 0.16) * (1.0 - labelOpacity);
    return mix(getGapColor(color), body, getCoverage(r, 0.49) - hole);`,
  stud: `
    float3 plate = color * (1.0 - 0.3 * getCoverage(length(p - 0.05), 0.32));
    float3 stud = color + 0.2 * (1.0 - getCoverage(length(p - 0.025), 0.31));
    float seam = 1.0 - getCoverage(max(abs(p.x), abs(p.y)), 0.475);
    return mix(plate * (1.0 - 0.35 * seam), stud, getCoverage(length(p), 0.32));`,
  block: `
    float bevel = 1.0 - getCoverage(max(abs(p.x), abs(p.y)), 0.42);
    return color - 0.08 * bevel * sign(p.x + p.y);`,
  crosses: `
    float over = abs(p.x - p.y) * 0.7071;
    float under = abs(p.x + p.y) * 0.7071;
    float thickness = mix(0.2, 0.135, detailLevel);
    float overEdge = length(float2(over, max(under - 0.47, 0.0)));
    float underEdge = length(float2(under, max(over - 0.47, 0.0)));
    float3 cloth = mix(getGapColor(color), background, mix(0.1, 0.4, detailLevel));
    float3 below = mix(cloth, color * (1.01 - 0.2 * pow(underEdge / thickness, 3.0)), getCoverage(underEdge, thickness));
    float3 cross = mix(below, color * (1.08 - 0.2 * pow(overEdge / thickness, 3.0)), getCoverage(overEdge, thickness));
    return mix(cross, color, getCoverage(length(p), 0.33) * labelOpacity);`,
};

/** The order of the uniforms is the order of `buildUniforms` in draw-grid.ts. */
const buildShaderSource = (shape: CellShape): string => `
  uniform shader cells;
  uniform shader labels;
  uniform float2 origin;
  uniform float cellSize;
  uniform float pixel;
  uniform float columns;
  uniform float3 background;
  uniform float detailLevel;
  uniform float labelOpacity;
  uniform float labelTile;
  uniform float lineOpacity;
  uniform float4 focusArea;
  uniform float2 focusSlot;
  uniform float marksAreTicks;
  uniform float bandTop;

  float getCoverage(float distance, float edge) { return saturate((edge - distance) / pixel + 0.5); }
  float3 getGapColor(float3 color) { return mix(color * 0.78, background, mix(0.1, 0.8, detailLevel)); }
  float3 getContrastColor(float3 color) { return float3(step(dot(color * color, float3(0.21, 0.72, 0.07)), 0.21)); }
  float3 shadeCell(float2 p, float3 color) { ${SHAPE_SOURCES[shape]} }

  float getTickCoverage(float2 p) {
    float2 q = float2(p.x - p.y + 0.24, 0.1 - p.x - p.y) * 0.7071;
    return getCoverage(min(length(q - float2(clamp(q.x, 0.0, 0.44), 0.0)), length(q - float2(0.0, clamp(q.y, 0.0, 0.22)))), 0.055);
  }

  half4 main(float2 point) {
    float2 gridPoint = (point - origin) / cellSize;
    float2 cell = floor(gridPoint);
    float2 p = gridPoint - cell - 0.5;
    float fromCenter = max(abs(p.x), abs(p.y));
    float2 texel = float2(clamp(cell.x, 0.0, columns - 1.0), cell.y - bandTop) + 0.5;
    float4 color = cells.eval(texel);
    float3 metadata = floor(cells.eval(texel + float2(columns, 0.0)).rgb * 255.0 + 0.5);

    float3 filled = mix(color.rgb, shadeCell(p, color.rgb), saturate((0.36 - pixel) * 5.0));
    if (labelOpacity > 0.0) {
      float label = labels.eval((metadata.xy + p + 0.5) * labelTile).a * step(fromCenter, 0.5 - pixel);
      filled = mix(filled, getContrastColor(color.rgb), label * labelOpacity);
    }
    if (metadata.z > 0.0) {
      float3 faded = mix(color.rgb, background, 0.6);
      float3 ticked = mix(faded, getContrastColor(faded), 0.75 * getTickCoverage(p));
      float3 flagged = mix(float3(1.0, 0.1, 0.35), mix(float3(1.0), filled, getCoverage(fromCenter, 0.27)), getCoverage(fromCenter, 0.35));
      filled = mix(flagged, ticked, marksAreTicks);
    }
    float3 empty = mix(background, getContrastColor(background), 0.2 * getCoverage(length(p), 0.08));
    float3 result = mix(empty, filled, color.a);
    result = mix(result, float3(0.35), lineOpacity * (1.0 - getCoverage(fromCenter, 0.5 - max(0.6 * pixel, 0.012))));

    bool inArea = all(greaterThanEqual(cell, focusArea.xy)) && all(lessThan(cell, focusArea.zw));
    bool inColor = focusSlot.x < 0.0 || (color.a > 0.0 && metadata.xy == focusSlot);
    // Outlines the focused colour if it is too similar to the background to stand out.
    if (inArea && inColor && focusSlot.x >= 0.0 && metadata.z == 0.0) {
      float border = 1.0 - getCoverage(fromCenter, 0.5 - max(pixel, 0.05));
      float similarity = 1.0 - smoothstep(0.3, 0.4, distance(color.rgb, background));
      result = mix(result, getContrastColor(background), 0.85 * border * similarity);
    }
    return half4(mix(background, result, inArea && inColor ? 1.0 : 0.2), 1.0);
  }`;

const effects = new Map<CellShape, SkRuntimeEffect>();

/** Compiles one shader per cell shape, because mobile GPUs may execute both sides of a branch. */
export function getCellShader(
  { Skia }: Graphics,
  { style, material }: Pick<Pattern, 'style' | 'material'>,
): SkRuntimeEffect {
  const shape = style === 'dots' ? craftOf(material).dot : style;
  const effect = effects.get(shape) ?? Skia.RuntimeEffect.Make(buildShaderSource(shape));
  if (!effect) throw new Error(`The shader for ${shape} does not compile.`);
  effects.set(shape, effect);
  return effect;
}
