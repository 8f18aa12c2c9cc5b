import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationColors } from '../../styles/theme';

function FriedEgg({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M0-9C5-10 10-6 9-1 11 4 6 10 1 9-4 11-10 6-9 1-11-4-5-10 0-9Z"
        fill={illustrationColors.white}
        stroke={illustrationColors.eggEdge}
        strokeWidth={0.8}
      />
      <Circle r={4.2} fill={illustrationColors.yolk} />
      <Circle cx={-1.3} cy={-1.3} r={1.1} fill={illustrationColors.yolkHighlight} />
    </G>
  );
}

/** Two eggs and toast on a plate. */
export function BreakfastIllustration({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={15} fill={illustrationColors.table} />
      <Circle cx={28} cy={28} r={25} fill={illustrationColors.white} />
      <Circle cx={28} cy={28} r={21} fill={illustrationColors.plate} />
      <G transform="translate(33 19) rotate(18)">
        <Path
          d="M-8 9V-2C-12-5-9-10 0-10S12-5 8-2V9Z"
          fill={illustrationColors.toast}
          stroke={illustrationColors.crust}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Rect x={-2.5} y={-2.5} width={5} height={5} rx={1} fill={illustrationColors.butter} />
      </G>
      <FriedEgg transform="translate(18 29)" />
      <FriedEgg transform="translate(33 38) rotate(40)" />
      <Path d="M42 31q5-3 6 2-4 3-6-2ZM14 17q2-5 6-3-1 5-6 3Z" fill={illustrationColors.herb} />
    </Svg>
  );
}
