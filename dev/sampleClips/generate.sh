#!/bin/sh
# Generates the sample clips with ffmpeg: a punt of 7 s at 30 fps, with its index on every frame.
# The ball leaves the ground at frame 43 and lands at frame 174. Every Chromium build plays VP9.
# For the browser tests, the index is also drawn in binary in the bottom left corner.
#
#   sh dev/sampleClips/generate.sh
set -eu
cd "$(dirname "$0")"

font=../../node_modules/@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf
flight='clip((t*30-43)/131,0,1)'

# Parameters: size, constant rate factor, output file.
generate_clip() {
  ffmpeg -v error -y -filter_complex "
    color=0x7FAEE6:s=$1:r=30:d=7,
      drawbox=0:ih*0.62:iw:ih:0x3C527F:fill,
      drawbox=0:ih*0.74:iw:ih:0x1B7452:fill,
      drawbox=0:ih*0.80:iw:2:white@0.4:fill,
      drawbox=0:ih*0.92:iw:2:white@0.4:fill,
      drawbox=iw*0.72-45:ih*0.2:6:ih*0.36:0xFFC933:fill,
      drawbox=iw*0.72+45:ih*0.2:6:ih*0.36:0xFFC933:fill,
      drawbox=iw*0.72-45:ih*0.55:96:6:0xFFC933:fill,
      drawbox=iw*0.72:ih*0.55:6:ih*0.22:0xFFC933:fill,
      drawtext=fontfile=$font:text='%{n}':fontsize=64:fontcolor=0x101A33:x=20:y=20[field];
    color=0x96471F:s=32x20:r=30:d=7,format=rgba,
      geq=r='r(X,Y)':g='g(X,Y)':b='b(X,Y)':a='255*lt(hypot((X-16)/16,(Y-10)/10),1)',
      drawbox=10:9:12:2:white:fill[ball];
    color=black:s=64x8:r=30:d=7,format=gray,geq=lum='255*mod(floor(N/pow(2,floor(X/8))),2)'[bits];
    [field][bits]overlay=0:H-h[background];
    [background][ball]overlay=x='W*(0.08+0.8*$flight)':y='H*(0.84-3*$flight*(1-$flight))'
  " -c:v libvpx-vp9 -crf "$2" -b:v 0 -g 30 -pix_fmt yuv420p -movflags +faststart "$3"
}

generate_clip 640x360 20 recorded.mp4
generate_clip 640x360 38 compressed.mp4
generate_clip 360x640 38 portrait.mp4
