import Svg, { Circle, Path } from 'react-native-svg'

import { useColors } from '../../context/ThemeContext'
import mark from '../../style/markGeometry.json'

/** The app's mark: the Big Dipper drawn as a ladle. */
export function Mark({ width }) {
  const { accent } = useColors()
  const strokeProps = { stroke: accent, strokeWidth: 2.6, strokeOpacity: 0.75, strokeLinejoin: 'round' }

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * mark.height) / mark.width}
      viewBox={`0 0 ${mark.width} ${mark.height}`}
    >
      <Path d={mark.handlePath} fill='none' {...strokeProps} />
      <Path d={mark.bowlPath} fill={accent} fillOpacity={0.2} {...strokeProps} />
      {mark.stars.map(star => (
        <Circle key={star.name} cx={star.x} cy={star.y} r={star.radius} fill={accent} />
      ))}
    </Svg>
  )
}
