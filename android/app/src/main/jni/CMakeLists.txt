cmake_minimum_required(VERSION 3.18)

# React Native loads the library by this name. While this directory has no .cpp file, it also
# supplies the default OnLoad.cpp.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

set(LINK_MODULE_DIRECTORY ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../native/link)
add_subdirectory(${LINK_MODULE_DIRECTORY} link_core)
target_sources(${CMAKE_PROJECT_NAME} PRIVATE
  ${LINK_MODULE_DIRECTORY}/module/LinkModule.cpp
  ${LINK_MODULE_DIRECTORY}/android/RegisterLinkModule.cpp)
target_link_libraries(${CMAKE_PROJECT_NAME} link_core)
