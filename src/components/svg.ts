export { Circle, Line, Polyline, Svg } from 'react-native-svg';
