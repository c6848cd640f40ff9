import { useRef, useState } from "react";
import { useWindowDimensions, type GestureResponderEvent, type ViewProps } from "react-native";
import { applyTouchMove, INITIAL_ZOOM, transformZoom, type Point } from "../../util/photos/zoom";

/** Pinch and drag for a view that fills the window. */
export function useZoom() {
  const viewport = useWindowDimensions();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const touchesRef = useRef<Point[]>([]);

  function readTouches({ nativeEvent }: GestureResponderEvent): Point[] {
    return nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - viewport.width / 2,
      y: pageY - viewport.height / 2,
    }));
  }

  const gestureProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      touchesRef.current = readTouches(event);
    },
    onResponderMove: (event) => {
      const previousTouches = touchesRef.current;
      const touches = readTouches(event);
      touchesRef.current = touches;
      setZoom((current) => applyTouchMove(current, viewport, previousTouches, touches));
    },
  };

  const multiplyScale = (factor: number) => setZoom(transformZoom(zoom, viewport, factor));
  return { zoom, gestureProps, multiplyScale };
}
