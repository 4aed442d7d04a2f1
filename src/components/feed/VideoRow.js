import { StyleSheet } from 'react-native';
import { Row } from '../common/Rows';
import { Thumbnail } from './Thumbnail';

const styles = StyleSheet.create({ picture: { width: '26%', maxWidth: 96 } });

// A video in a plain list, where it cannot be played.
export const VideoRow = ({ video, ...props }) => (
  <Row leading={<Thumbnail video={video} style={styles.picture} />} title={video.title} {...props} />
);
